import { idSchema, noteSchema, requiredNoteSchema } from './schemas';

it.each(['', 'gp-1/events/1', '..', '__name__', 'a'.repeat(129)])('refuses %j as a document id', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

it('applies the limit of 300 characters to the trimmed note', () => {
  expect(noteSchema.parse(` ${'क'.repeat(300)} `)).toHaveLength(300);
});

it('refuses whitespace as a required note', () => {
  expect(requiredNoteSchema.safeParse(' \n').success).toBe(false);
});
