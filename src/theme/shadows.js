export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(201, 161, 59, 0.14)' },
  raised: { boxShadow: '0 6px 16px rgba(74, 26, 16, 0.22)' },
};
