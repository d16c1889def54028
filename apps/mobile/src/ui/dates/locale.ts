/** The locale sets the names of months and a date's order. Pickers are Gregorian whatever it prefers. */
export const pickerLocale = new Intl.DateTimeFormat()
  .resolvedOptions()
  .locale.replace(/(-u-.*)?$/, '-u-ca-gregory-nu-latn');
