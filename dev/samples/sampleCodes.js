// One invented code of each format, for the preview's camera.
export const SAMPLE_CODES = [
  { format: 'qr', payload: 'WIFI:T:WPA;S:Harbour Guest;P:tide-table-42;;' },
  { format: 'aztec', payload: 'RAIL|7731904|LIS-OPO|COACH 4|SEAT 61|ADULT' },
  { format: 'pdf417', payload: 'M1SAMPLE/TRAVELLER    EQ7K2MD AMSLISXX 0671 131Y014A0052 100' },
  { format: 'datamatrix', payload: 'LOCKER-0218-PIN-5590' },
  { format: 'code128', payload: 'GYM-204817' },
  { format: 'code39', payload: 'LIB-88213' },
  { format: 'itf14', payload: '10012345678902' },
  { format: 'ean13', payload: '2001234567893' },
  { format: 'ean8', payload: '20012342' },
  { format: 'upca', payload: '012345678905' },
  { format: 'upce', payload: '01234565' },
  { format: 'code93', payload: 'PARCEL-9317' },
];
