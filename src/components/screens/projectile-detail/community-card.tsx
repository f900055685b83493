export const CommunityCard = (props: { projectileId: string }): null => props && null;
