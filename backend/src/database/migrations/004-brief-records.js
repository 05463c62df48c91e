// From here on a record's document may lack `editedAt`. Stored ones stay as they are: this step
// only makes a program that needs the stamps refuse the database.
export const up = async () => {};
