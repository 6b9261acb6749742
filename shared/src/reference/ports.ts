import type { CountryCode } from '../values';

export interface Port {
  name: string;
  /** The UN/LOCODE, whose first two letters are the country. */
  code: string;
  latitude: number;
  longitude: number;
}

/** Model-labelled starting values. A record stores a port's name, so any other port can be typed. */
export const PORTS: readonly Port[] = [
  { name: 'Jebel Ali', code: 'AEJEA', latitude: 25.0, longitude: 55.1 },
  { name: 'Sharjah', code: 'AESHJ', latitude: 25.4, longitude: 55.4 },
  { name: 'Khalifa Port', code: 'AEKHL', latitude: 24.8, longitude: 54.7 },
  { name: 'Sohar', code: 'OMSOH', latitude: 24.5, longitude: 56.6 },
  { name: 'Jeddah', code: 'SAJED', latitude: 21.5, longitude: 39.2 },
  { name: 'Dammam', code: 'SADMM', latitude: 26.5, longitude: 50.2 },
  { name: 'Felixstowe', code: 'GBFXT', latitude: 52.0, longitude: 1.3 },
  { name: 'Southampton', code: 'GBSOU', latitude: 50.9, longitude: -1.4 },
  { name: 'London Gateway', code: 'GBLGP', latitude: 51.5, longitude: 0.5 },
  { name: 'Liverpool', code: 'GBLIV', latitude: 53.4, longitude: -3.0 },
  { name: 'Rotterdam', code: 'NLRTM', latitude: 51.9, longitude: 4.1 },
  { name: 'Antwerp', code: 'BEANR', latitude: 51.3, longitude: 4.3 },
  { name: 'Hamburg', code: 'DEHAM', latitude: 53.5, longitude: 9.9 },
  { name: 'Nhava Sheva (JNPT)', code: 'INNSA', latitude: 18.9, longitude: 72.9 },
  { name: 'Mundra', code: 'INMUN', latitude: 22.7, longitude: 69.7 },
  { name: 'Kandla', code: 'INIXY', latitude: 23.0, longitude: 70.2 },
  { name: 'Pipavav', code: 'INPAV', latitude: 20.9, longitude: 71.5 },
  { name: 'Hazira', code: 'INHZA', latitude: 21.1, longitude: 72.6 },
  { name: 'Chennai', code: 'INMAA', latitude: 13.1, longitude: 80.3 },
  { name: 'Tuticorin', code: 'INTUT', latitude: 8.8, longitude: 78.2 },
  { name: 'Kolkata', code: 'INCCU', latitude: 22.5, longitude: 88.3 },
  { name: 'Visakhapatnam', code: 'INVTZ', latitude: 17.7, longitude: 83.3 },
  { name: 'Ludhiana (inland)', code: 'INLUH', latitude: 30.9, longitude: 75.9 },
  { name: 'Tughlakabad (inland)', code: 'INTKD', latitude: 28.5, longitude: 77.3 },
  { name: 'Karachi', code: 'PKKHI', latitude: 24.8, longitude: 67.0 },
  { name: 'Port Qasim', code: 'PKBQM', latitude: 24.8, longitude: 67.3 },
  { name: 'Chattogram', code: 'BDCGP', latitude: 22.3, longitude: 91.8 },
  { name: 'Mersin', code: 'TRMER', latitude: 36.8, longitude: 34.6 },
  { name: 'Ambarli', code: 'TRAMB', latitude: 41.0, longitude: 28.7 },
  { name: 'Gemlik', code: 'TRGEM', latitude: 40.4, longitude: 29.1 },
  { name: 'Iskenderun', code: 'TRISK', latitude: 36.6, longitude: 36.2 },
  { name: 'Aliaga', code: 'TRALI', latitude: 38.8, longitude: 26.9 },
  { name: 'Port Klang', code: 'MYPKG', latitude: 3.0, longitude: 101.4 },
  { name: 'Pasir Gudang', code: 'MYPGU', latitude: 1.4, longitude: 103.9 },
  { name: 'Penang', code: 'MYPEN', latitude: 5.4, longitude: 100.4 },
  { name: 'Laem Chabang', code: 'THLCH', latitude: 13.1, longitude: 100.9 },
  { name: 'Haiphong', code: 'VNHPH', latitude: 20.9, longitude: 106.7 },
  { name: 'Busan', code: 'KRPUS', latitude: 35.1, longitude: 129.0 },
  { name: 'New York', code: 'USNYC', latitude: 40.7, longitude: -74.1 },
  { name: 'Los Angeles', code: 'USLAX', latitude: 33.7, longitude: -118.3 },
];

export function getPortCountry(port: Port): CountryCode {
  return port.code.slice(0, 2);
}
