export const userView = ({ id, phone, firstName, role, language, createdAt }) => ({
  id,
  phone,
  firstName,
  role,
  language,
  createdAt,
});
