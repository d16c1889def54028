import { billsOfDay, takingsCsv, takingsOf } from './takings';

const bill = (number, hour, fields = {}) => ({
  id: `b${number}`,
  number,
  createdAt: new Date(2027, 0, 9, hour).getTime(),
  seller: '',
  currency: '€',
  lines: [],
  subtotal: '10.00',
  tax: '0.50',
  total: '10.50',
  ...fields,
});
const all = [
  bill(6, 24),
  bill(5, 23, { currency: '=USD' }),
  bill(4, 12),
  bill(3, 9),
  bill(2, 0),
  bill(1, -1),
];
const day = billsOfDay(all, [{ id: 'b3' }], new Date(2027, 0, 9, 15));

test('the takings are of one local day, without void bills, and each currency apart', () => {
  expect(takingsOf(day, '€')).toMatchObject([
    { currency: '€', bills: 2, tax: '1.00', total: '21.00' },
    { currency: '=USD', bills: 1, total: '10.50' },
  ]);
  expect(takingsOf([], '€')).toMatchObject([{ currency: '€', bills: 0, total: '0.00' }]);
});

test('the CSV keeps a void bill’s number, and a currency stays text', () => {
  expect(takingsCsv(day).split('\r\n').slice(2, 5)).toEqual([
    '3,2027-01-09 09:00:00,yes,€,,,,,',
    '4,2027-01-09 12:00:00,no,€,10.00,0.00,0.50,0.00,10.50',
    `5,2027-01-09 23:00:00,no,"'=USD",10.00,0.00,0.50,0.00,10.50`,
  ]);
});
