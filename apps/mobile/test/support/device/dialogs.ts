import type { Dialogs } from '../../../src/device/dialogs';

/** Confirms every dialog unless a test mocks another answer. */
export function createTestDialogs(): jest.Mocked<Dialogs> {
  return { requestConfirmation: jest.fn().mockResolvedValue(true) };
}
