/** A day's nth document, as '20270108-002'. */
export const documentNumber = (day, count) =>
  `${day.replaceAll('-', '')}-${String(count).padStart(3, '0')}`;
