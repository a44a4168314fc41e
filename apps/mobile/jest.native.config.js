// Checks the generated native projects, the Swift sources and the release bundles without an SDK.
module.exports = { roots: ['<rootDir>/native-checks'], testTimeout: 20 * 60 * 1000 };
