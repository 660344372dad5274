// Each carries a white number at a contrast of 4.5 or more.
export const LINE_COLORS = {
  blue: '#1565C0',
  red: '#C62828',
  green: '#2E7D32',
  purple: '#6A3FA0',
  orange: '#B45309',
  pink: '#AD1457',
  teal: '#00796B',
  brown: '#6D4C41',
};
