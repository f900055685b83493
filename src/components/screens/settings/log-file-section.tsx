export const LogFileSection = (): null => null;
