/** Body text reaches a contrast of 7:1 on its ground, and other text 4.5:1. */
const light = {
  pageTop: '#F3D9B4',
  pageMid: '#F6EEDF',
  pageLow: '#EDDFC6',
  surface: '#FFFAF0',
  sunken: '#EBDFC9',
  ink: '#281E14',
  inkSoft: '#4F4031',
  hairline: '#D3BC95',
  outline: '#6B5A3F',
  band: '#AEBB8A',
  onBand: '#1E2412',
  bandEdge: '#A67C45',
  tileTop: '#F2C788',
  tileLow: '#DDAA6C',
  onTile: '#281E14',
  action: '#F5984A',
  onAction: '#281406',
  danger: '#9C1C22',
  onDanger: '#FFFAF0',
  tones: {
    green: { text: '#1B5226', fill: '#DAEBCB' },
    blue: { text: '#174A66', fill: '#D8E8EE' },
    amber: { text: '#614200', fill: '#F9E39A' },
    orange: { text: '#7A2E06', fill: '#FBD8BC' },
    red: { text: '#FFFAF0', fill: '#9C1C22' },
    stone: { text: '#47433A', fill: '#E6E1D5' },
  },
  marks: {
    green: '#35783C',
    blue: '#2A6F94',
    amber: '#8F6C00',
    orange: '#BA4E12',
    red: '#9C1C22',
    stone: '#6F695C',
  },
  link: '#8F3712',
  dangerText: '#9C1C22',
  scrim: '#281E14',
};

export type Palette = typeof light;

/** A status colour: `tones` for chips, `marks` for charts. */
export type Tone = keyof Palette['tones'];

const dark: Palette = {
  pageTop: '#33271B',
  pageMid: '#1B1611',
  pageLow: '#261E16',
  surface: '#2E261D',
  sunken: '#18130E',
  ink: '#F5ECDC',
  inkSoft: '#D2C2A9',
  hairline: '#54452F',
  outline: '#A8967A',
  band: '#414D2D',
  onBand: '#F5ECDC',
  bandEdge: '#A67C45',
  tileTop: '#664720',
  tileLow: '#4D361B',
  onTile: '#FDF3E1',
  action: '#F5984A',
  onAction: '#281406',
  danger: '#A61E22',
  onDanger: '#FFFAF0',
  tones: {
    green: { text: '#B9E4AC', fill: '#223D22' },
    blue: { text: '#B0DBF0', fill: '#1B3947' },
    amber: { text: '#F7DC86', fill: '#483808' },
    orange: { text: '#FFCBA3', fill: '#582B10' },
    red: { text: '#FFFAF0', fill: '#A61E22' },
    stone: { text: '#E0D9CA', fill: '#403B32' },
  },
  marks: {
    green: '#86C47C',
    blue: '#7AB8DA',
    amber: '#E6C552',
    orange: '#F2984E',
    red: '#FA7570',
    stone: '#B0A896',
  },
  link: '#F5A56B',
  dangerText: '#FFA197',
  scrim: '#000000',
};

export const PALETTES = { light, dark };
