ALTER TABLE users ADD access text CHECK (access IN ('manager', 'dispatcher', 'bookkeeper'));
UPDATE users SET access = 'manager' WHERE role = 'ops';
ALTER TABLE users
  ADD CONSTRAINT users_in_ops_have_a_level CHECK ((access IS NOT NULL) = (role = 'ops'));
