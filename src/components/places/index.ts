export { CityField } from './CityField';
export { CityPicker } from './CityPicker';
export { CountryField } from './CountryField';
export { StateField } from './StateField';
