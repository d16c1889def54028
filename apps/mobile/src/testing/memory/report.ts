export const report = jest.fn();
export const startReporting = jest.fn();
