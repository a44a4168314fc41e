"""The demo account that `npm run dev` seeds."""
