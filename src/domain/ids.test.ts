import { createId } from './ids';
import { idSchema } from './validation';

describe('createId', () => {
  test('returns a valid id', () => {
    expect(idSchema.safeParse(createId()).success).toBe(true);
  });

  test('returns distinct ids with a common prefix', () => {
    const ids = Array.from({ length: 1000 }, createId);

    expect(new Set(ids).size).toBe(1000);
    expect(new Set(ids.map(id => id.slice(0, 8))).size).toBe(1);
  });
});
