// English text of the onboarding screens.
export const onboarding = {};
