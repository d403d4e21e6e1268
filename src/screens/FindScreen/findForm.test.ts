import {readPastedText} from './findForm';

test.each([
  ['330000 590000', {type: 'coordinate', north: 330000, east: 590000}],
  ['X=330000\nY=590000', {type: 'coordinate', north: 330000, east: 590000}],
  ['ID 7F3A-91C2-04BE', {type: 'parcelId', digits: '7f3a91c204be'}],
  ['3300-0059-0000', {type: 'parcelId', digits: '330000590000'}],
  ['Y X\n590000 330000', 'table'],
  ['See you at 5', null],
])('reads the pasted text %j', (text, expected) => {
  expect(readPastedText(text)).toEqual(expected);
});
