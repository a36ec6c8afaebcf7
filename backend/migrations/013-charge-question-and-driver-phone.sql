-- Whether the driver has said if the card was charged on a trip that was cancelled after it began.
ALTER TABLE rides ADD COLUMN charge_question text CHECK (charge_question IN ('open', 'closed'));
CREATE INDEX rides_with_open_charge_question ON rides (driver_id) WHERE charge_question = 'open';

-- Which of a driver's phones has their shift. Null for one that signed in since that was decided.
ALTER TABLE sessions ADD COLUMN has_shift boolean;
ALTER TABLE sessions ADD COLUMN asks_if_charged boolean NOT NULL DEFAULT false;
