import type { OfferOptions } from '../fixtures/offers';
import type { ScrapMaterial } from '../fixtures/scrapPictures';

interface DemoOffer extends OfferOptions {
  material: ScrapMaterial;
  photoCount: number;
}

/** Invented lots and prices, newest first. */
export const DEMO_OFFERS: DemoOffer[] = [
  {
    title: 'Bright bare copper wire in bales',
    grade: 'Barley',
    tonnes: '24.5',
    port: 'Jebel Ali',
    incoterm: 'FOB',
    price: '9120',
    description:
      'Stripped, uncoated and unalloyed, 1.3 mm and thicker. Strapped bales of about 1 t, one 20 ft container. Ready within 5 days.',
    material: 'copperWire',
    photoCount: 3,
    isPublic: true,
  },
  {
    title: 'Zorba 95/2, ready to load',
    grade: 'Zorba',
    tonnes: '150',
    port: 'Jebel Ali',
    incoterm: 'FOB',
    price: '2150',
    description:
      '95% metal with about 2% red metals, sized 20 to 100 mm. Loose in 40 ft containers. Inspection is welcome at our yard.',
    material: 'aluminiumShred',
    photoCount: 4,
    isPublic: true,
  },
  {
    title: 'Mixed yellow brass, sorted',
    grade: 'Honey',
    tonnes: '48',
    port: 'Sharjah',
    incoterm: 'FOB',
    price: '',
    description:
      'Pipe, valves and fittings with at most 2% iron attachments. Packed in jumbo bags.',
    material: 'brassPipe',
    photoCount: 2,
    isPublic: true,
  },
  {
    title: 'HMS 80:20, cut to 1.5 m',
    grade: 'HMS 1&2 (80:20)',
    tonnes: '1000',
    port: 'Sohar',
    incoterm: 'FOB',
    price: '352',
    description:
      'Demolition pipe and sections, free of sealed containers. About 26 t per 20 ft container, shipped over three weeks.',
    material: 'steelPipe',
    photoCount: 2,
    isPublic: true,
  },
  {
    title: 'Cast aluminium, iron removed',
    grade: 'Tense',
    tonnes: '66',
    port: 'Khalifa Port',
    incoterm: 'FCA',
    price: '1985',
    description: 'Broken engine and gearbox castings, drained and dry.',
    material: 'aluminiumShred',
    photoCount: 1,
    isPublic: true,
  },
  {
    title: '6063 extrusion offcuts',
    grade: 'Tata',
    tonnes: '40',
    port: 'Dammam',
    incoterm: 'FOB',
    price: '2540',
    description:
      'Mill-finish production offcuts in bundles. The same quantity is available every month.',
    material: 'aluminiumShred',
    photoCount: 0,
    isPublic: true,
  },
  {
    title: 'No. 2 copper, awaiting assay',
    grade: 'Birch/Cliff',
    tonnes: '25',
    port: 'Jebel Ali',
    incoterm: 'FOB',
    price: '',
    description: '',
    material: 'copperWire',
    photoCount: 1,
    isPublic: false,
  },
];
