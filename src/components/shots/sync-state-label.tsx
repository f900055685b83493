export const SyncStateLabel = (props: { shotStringId: string }): null => props && null;
