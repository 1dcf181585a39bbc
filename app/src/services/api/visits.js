import { MOST_IN_A_BULK_CHANGE } from '@proof/domain/schemas/visit';
import { collection } from './collection';
import { http } from './http';

const { page, all, get } = collection('/visits');
const post = async (path, body = {}) => (await http.post(`/visits/${path}`, body)).data;

async function changeMany({ ids, ...change }) {
  const answers = [];
  for (let first = 0; first < ids.length; first += MOST_IN_A_BULK_CHANGE) {
    answers.push(await post('bulk', { ...change, ids: ids.slice(first, first + MOST_IN_A_BULK_CHANGE) }));
  }
  return { items: answers.flatMap(({ items }) => items), skipped: answers.flatMap(({ skipped }) => skipped) };
}

export const visitsApi = {
  page,
  all,
  get,
  heldWork: (id) => collection(`/visits/${id}/held`).all(),
  changeMany,
  handOver: (people) => post('hand-over', people),
  reopen: (id, crew) => post(`${id}/reopen`, crew),
  release: (id) => post(`${id}/release`),
  dismiss: (id) => post(`${id}/dismiss`),
};
