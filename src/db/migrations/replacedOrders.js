export const statements = ['ALTER TABLE imports ADD COLUMN replaced TEXT'];
