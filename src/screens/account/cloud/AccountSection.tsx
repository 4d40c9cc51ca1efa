// UNBUILT
export const AccountSection = () => null;
