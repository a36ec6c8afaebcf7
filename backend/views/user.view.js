export const userView = ({ id, phone, firstName, role, access, language, createdAt }) => ({
  id,
  phone,
  firstName,
  role,
  ...(access && { access }),
  language,
  createdAt,
});
