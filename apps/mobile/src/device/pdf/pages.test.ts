import { documentHtml } from './html';
import { heightOf, layOut, paginate, TEXT_WIDTH } from './pages';

const measure = (text, { size }) => text.length * size * 0.5;
const columns = [{ heading: 'Item', width: 3 }, { heading: 'Price' }];
const wordsOn = (page) => page.flatMap(({ cells }) => cells.flatMap(({ lines }) => lines));

test('a long table runs over pages with its header on each, and loses no row', () => {
  const rows = Array.from({ length: 200 }, (_, row) => [`Row ${row}`, '1.00']);
  const totals = [{ label: 'Total', value: '200.00', strong: true }];
  const pages = paginate({ title: 'Bill', table: { columns, rows }, totals }, measure, 700);
  expect(pages.length).toBeGreaterThan(5);
  for (const page of pages) {
    expect(wordsOn(page)).toContain('Item');
    expect(page.reduce((sum, band) => sum + heightOf(band), 0)).toBeLessThanOrEqual(700);
  }
  expect(pages.flatMap(wordsOn).filter((line) => /^Row/.test(line))).toEqual(
    rows.map(([name]) => name),
  );
  expect(wordsOn(pages.at(-1)).slice(-3)).toEqual([
    'Total',
    '200.00',
    `Page ${pages.length} of ${pages.length}`,
  ]);
});

test('a long figure takes room from the first column, and stays whole', () => {
  const [price, value] = ['999,998,999,000,001.0001', 'IDR 1,999,997,998,000,002.00'];
  const table = {
    columns: [columns[0], { heading: 'Price', align: 'right' as const }],
    rows: [['Tea', price]],
  };
  const [page] = paginate(
    { title: '', table, totals: [{ label: 'Total', value, strong: true }] },
    measure,
    700,
  );
  expect(wordsOn(page)).toEqual(expect.arrayContaining([price, value]));
  for (const { cells } of page)
    expect(cells.reduce((sum, { width }) => sum + width, 0)).toBeCloseTo(TEXT_WIDTH);
});

test('a cell taller than a page is wrapped and carried over whole', () => {
  const long = `${'word '.repeat(900)}${'x'.repeat(500)}`;
  const pages = paginate({ title: '', table: { columns, rows: [[long, '']] } }, measure, 700);
  const lines = pages.flatMap(wordsOn).filter((line) => !/Item|Price|Page/.test(line));
  expect(lines.join('').replace(/ /g, '')).toBe(long.replace(/ /g, ''));
  expect(Math.max(...lines.map((line) => measure(line, { size: 10.5 })))).toBeLessThan(375);
});

test('users’ text stays text in the HTML', () => {
  const attack = '</title><img src="x" onerror=\'y\'>&amp;';
  const html = documentHtml({
    title: attack,
    lines: [attack],
    table: { columns, rows: [[attack]] },
    notes: [attack],
  });
  expect(html).not.toMatch(/<img|&amp;/);
  expect(html.match(/&#60;img src=&#34;x&#34;/g)).toHaveLength(5);
});

test('a receipt is one page, as wide as its roll and as long as it needs', () => {
  const rows = Array.from({ length: 120 }, (_, n) => [`Part ${n}`, '1.00']);
  const { pages, width, height } = layOut(
    { paper: '58 mm', title: 'Bill', table: { columns, rows } },
    measure,
  );
  expect([pages.length, width]).toEqual([1, 164]);
  expect(height).toBeGreaterThan(pages[0].reduce((sum, band) => sum + heightOf(band), 0));
});
