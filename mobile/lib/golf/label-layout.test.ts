import { layOutLabels } from './label-layout';

const BOUNDS = { x: 0, y: 0, width: 300, height: 300 };
const FIRST = { x: 100, y: 100 };
const SECOND = { x: 100, y: 200 };

function createRequest(...candidates: { x: number; y: number }[]) {
  return { width: 40, height: 20, listCandidates: () => candidates };
}

function listCentres(
  requests: ReturnType<typeof createRequest>[],
  obstacles = [] as (typeof BOUNDS)[],
) {
  const keyedRequests = requests.map((request, index) => ({ ...request, key: String(index) }));
  return layOutLabels(keyedRequests, BOUNDS, obstacles, 4).map(({ centre }) => centre);
}

describe('layOutLabels', () => {
  it('moves a later label to its next candidate', () => {
    const requests = [createRequest(FIRST, SECOND), createRequest(FIRST, SECOND)];
    expect(listCentres(requests)).toEqual([FIRST, SECOND]);
  });

  it('omits a label that would be closer than the gap to another', () => {
    expect(listCentres([createRequest(FIRST), createRequest({ x: 143, y: 100 })])).toEqual([FIRST]);
  });

  it('uses only the first form of a label that fits', () => {
    const forms = [400, 40, 20].map((width) => ({
      ...createRequest(FIRST, SECOND),
      key: 'a',
      width,
    }));
    expect(layOutLabels(forms, BOUNDS, [], 4)).toMatchObject([{ width: 40 }]);
  });

  it('avoids obstacles', () => {
    const obstacle = { x: 0, y: 0, width: 300, height: 95 };
    expect(listCentres([createRequest(FIRST, SECOND)], [obstacle])).toEqual([SECOND]);
  });

  it('skips a candidate that extends past the bounds', () => {
    expect(listCentres([createRequest({ x: 285, y: 100 }, SECOND)])).toEqual([SECOND]);
  });
});
