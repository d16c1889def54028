export const decimalMark = () => '.';
export const prefersImperial = () => false;
export const languageTag = () => 'en-GB';
