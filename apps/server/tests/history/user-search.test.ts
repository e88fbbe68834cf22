import { limits } from '@ride/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type TestPerson, TestServer } from '@ride/test-kit/test-server';

let server: TestServer;
let operator: TestPerson;

beforeAll(async () => {
  server = await TestServer.start();
  operator = await server.operator();
});
afterAll(() => server.close());

const find = async (query: string) => (await operator.api.listUsers({ query })).items.map(({ name }) => name);

test('every typed word must start a word of the name or address, and whole words come first', async () => {
  await server.rider({ name: 'Annabel O’Brien-Weiß', email: 'bel@post.example' });
  await server.rider({ name: 'Anna Hartmann', email: 'hart@post.example' });
  expect(await find('anna')).toEqual(['Anna Hartmann', 'Annabel O’Brien-Weiß']);
  for (const query of ['weiss ann', " o'brien ", 'ＡＮＮＡＢＥＬ', 'post, bel']) {
    expect(await find(query), query).toEqual(['Annabel O’Brien-Weiß']);
  }
  expect(await find('anna hartmann weiss')).toEqual([]);
});

test('any part of a phone number is found, alone or beside a name', async () => {
  await server.rider({ name: 'Piet Zander', phone: '+4917655587301' });
  for (const query of ['7301', '0176 555', '+49 176', '555-873', 'zander 7301']) {
    expect(await find(query), query).toEqual(['Piet Zander']);
  }
  expect(await find('zander 7302')).toEqual([]);
});

test('names in other scripts are found, and from any letter where they have no gaps', async () => {
  const queries = { 王小明: '小明', 김민준: '민준', 'Юлия Ёлкина': 'елк', 'Σοφία Παπαδάκης': 'ΠΑΠΑΔΑΚΗΣ' };
  for (const [name, query] of Object.entries(queries)) {
    await server.rider({ name });
    expect(await find(query), query).toEqual([name]);
  }
});

test('the longest names are stored and found', async () => {
  for (const letter of ['q', 'ﷺ', '한', '𠮷']) {
    const name = letter.repeat(limits.nameLength / letter.length);
    await server.rider({ name });
    expect(await find(name), letter).toEqual([name]);
  }
});

test('the search follows a new name, and forgets a deleted user', async () => {
  const { api, details } = await server.rider({ name: 'Greta Vorher' });
  await api.saveProfile({ name: 'Greta Nachher', phone: details.phone, emergencyContact: '' });
  expect([await find('vorher'), await find('nachher')]).toEqual([[], ['Greta Nachher']]);
  await api.deleteAccount();
  expect(await find('greta')).toEqual([]);
});

test('pages hold everyone once, also when several of their words match', async () => {
  const names = Array.from({ length: limits.pageSize + 3 }, (_, n) => `Jörg${n} Jörgensen Дом`);
  for (const name of names) await server.rider({ name });
  for (const query of ['jorg', 'дом', 'j д jorg']) {
    const first = await operator.api.listUsers({ query });
    const second = await operator.api.listUsers({ query, cursor: first.nextCursor! });
    expect([...first.items, ...second.items].map(({ name }) => name).sort()).toEqual(names.toSorted());
    expect(second.nextCursor).toBeNull();
  }
  for (const cursor of ['7:a_am9yZw', '0:a', `0:a_${Buffer.from('jorg\0').toString('base64url')}`]) {
    await expect(operator.api.listUsers({ query: 'jorg', cursor })).rejects.toMatchObject({
      fields: [{ field: 'cursor' }],
    });
  }
});
