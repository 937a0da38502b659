/** A browser's Back follows its own history. */
export const useBackButton: (onBack: () => void) => void = () => {};
