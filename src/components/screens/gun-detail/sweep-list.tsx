export const SweepList = (props: { gunId: string }): null => props && null;
