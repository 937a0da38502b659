export const sampleAddress = {
  label: 'Rumah',
  line: 'Jl. Contoh 1',
  city: 'Jakarta Selatan',
  lat: -6.261493,
  lng: 106.8106,
};
