import type { Incident } from '../../src/types/incidents';
import type { ItemCategory } from '../../src/types/inventory';
import type { MedicalRecord } from '../../src/types/medical';

export const ELEPHANT_NAMES =
  `Amaroo Bondela Chikora Dumezi Endulu Fenzile Goromo Halisi Imbali Jabulo
  Kasungu Lemeki Makena Nalumbe Olare Pilipili Quanza Rukinga Sabaki Tembeli Ukuni Vuriwa Wendo Xolisa
  Yatta Zongolo Ashaka Baraka Chemchem Dololo Embeya Furaha Gawa Hodari Ithumba Jasiri Kiombo Lualeni
  Mbegu Ndotto Orwa Pemba`.split(/\s+/);

export const HERD_NAMES = ['River', 'Ridge', 'Marula', 'Salt Pan'];

export const CALL_SIGNS = ['Kilo', 'Tango', 'Sierra', 'Bravo'];

export const LOCATIONS = [
  'North Ridge',
  'Main Gate',
  'River Crossing',
  'Salt Pan',
  'East Dam',
  'Village Boundary',
  'Marula Grove',
  'South Corner',
];

export const ITEM_TYPES: [
  name: string,
  category: ItemCategory,
  unit: string,
][] = [
  ['Milk formula, newborn', 'food', 'L'],
  ['Milk formula, grower', 'food', 'L'],
  ['Milk formula, weaning', 'food', 'L'],
  ['Lucerne', 'food', 'kg'],
  ['Browse pellets', 'food', 'kg'],
  ['Mineral lick', 'food', 'blocks'],
  ['Amoxicillin', 'medical', 'ml'],
  ['Flunixin', 'medical', 'ml'],
  ['Electrolytes', 'medical', 'sachets'],
  ['Wound spray', 'medical', 'cans'],
  ['Ivermectin', 'medical', 'ml'],
  ['Diesel', 'supplies', 'L'],
  ['Fence wire', 'supplies', 'm'],
  ['Insulators', 'supplies', 'pieces'],
  ['Radio batteries', 'supplies', 'pieces'],
  ['Bottle teats', 'supplies', 'pieces'],
];

export const MARKS = [
  'V-shaped notch in the left ear.',
  'Right tusk is shorter and chipped at the tip.',
  'Kink in the tail.',
  'Old snare scar on the front left leg.',
  'Very long eyelashes and a pale forehead.',
  '',
];

export const MEDICAL_CASES: Pick<
  MedicalRecord,
  'type' | 'statusAfter' | 'findings' | 'treatment'
>[] = [
  {
    type: 'observation',
    statusAfter: 'monitor',
    findings: 'Quieter than usual and slow to follow the others.',
    treatment: 'Watch appetite and dung.',
  },
  {
    type: 'observation',
    statusAfter: 'monitor',
    findings: 'Teething, with a mild fever.',
    treatment: 'Extra fluids.',
  },
  {
    type: 'treatment',
    statusAfter: 'sick',
    findings: 'Loose dung for two days and mild dehydration.',
    treatment: 'Fluids between feeds.',
  },
  {
    type: 'injury',
    statusAfter: 'injured',
    findings: 'Cut on the right hind foot, lame when walking.',
    treatment: 'Cleaned and dressed.',
  },
  {
    type: 'treatment',
    statusAfter: 'critical',
    findings: 'Collapsed at dawn, weak pulse.',
    treatment: 'On a drip, with a keeper day and night.',
  },
];

export const INCIDENT_CASES: Pick<
  Incident,
  'type' | 'severity' | 'description'
>[] = [
  {
    type: 'poaching_sign',
    severity: 'high',
    description: 'Three wire snares on the game path, all removed.',
  },
  {
    type: 'poaching_sign',
    severity: 'medium',
    description: 'Boot prints and a cold camp fire.',
  },
  {
    type: 'poaching_sign',
    severity: 'critical',
    description: 'Two shots heard after dark.',
  },
  {
    type: 'human_wildlife_conflict',
    severity: 'medium',
    description: 'A bull raided a maize field and was driven back.',
  },
  {
    type: 'human_wildlife_conflict',
    severity: 'low',
    description: 'Cattle grazing inside the boundary.',
  },
  {
    type: 'fence_breach',
    severity: 'high',
    description: 'Tree pushed over the wires.',
  },
  {
    type: 'injury',
    severity: 'medium',
    description: 'Seen limping at the water.',
  },
  { type: 'other', severity: 'low', description: 'Borehole pump is leaking.' },
];

export const TASK_TITLES = [
  'Clear grass under the fence',
  'Sweep for snares',
  'Service the borehole pump',
  'Scrub the milk bottles',
  'Collect lucerne',
  'Check the camera traps',
  'Muck out the stables',
  'Charge the radios',
];

/** Cycles through `names`, numbering each further pass. */
export function getNumberedName(
  names: readonly string[],
  index: number,
): string {
  const pass = Math.floor(index / names.length);
  return `${names[index % names.length]}${pass > 0 ? ` ${pass + 1}` : ''}`;
}
