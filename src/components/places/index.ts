export { CityField } from './CityField';
export { CountryField } from './CountryField';
export { StateField } from './StateField';
