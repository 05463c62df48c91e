// From here on bowls.edited_at may be empty. Stored rows stay as they are: this step only makes a
// program that needs the stamps refuse the journal.
export const BRIEF_STAMPS_SCHEMA = [];
