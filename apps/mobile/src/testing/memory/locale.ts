export const decimalMark = () => '.';
export const prefersImperial = () => false;
