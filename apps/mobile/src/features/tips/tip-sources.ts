import type { TipSource } from './tip';

export const TIP_SOURCES = {
  horst: {
    title: 'Eric Hörst: fingerboard strength protocols',
    url: 'https://trainingforclimbing.com/4-fingerboard-strength-protocols-that-work/',
  },
  strengthClimbing: {
    title: 'StrengthClimbing: reviews of hangboard protocols',
    url: 'https://strengthclimbing.com',
  },
  schweizer: {
    title: 'Schweizer (2001): a study of the crimp grip',
    url: 'https://www.safetylit.org/citations/index.php?fuseaction=citations.viewdetails&citationIds[]=citjournalarticle_336525_38',
  },
  pulleyInjuries: {
    title: 'DT Physiotherapy: finger pulley injuries',
    url: 'http://www.dtphysiotherapy.co.uk/finger_injuries_-_tendon_pulley_.html',
  },
  growthPlates: {
    title: 'Camp4 Human Performance: growth plate injuries in young climbers',
    url: 'https://www.camp4humanperformance.com/research/youth-climbing-growth-plate-injuries',
  },
  bmc: {
    title: 'British Mountaineering Council: under-18s and campus boards',
    url: 'https://thebmc.co.uk/en/should-u18s-use-campus-boards-finger-injuries',
  },
  gilmore: {
    title: 'Gilmore and colleagues (2024): light and heavy finger training',
    url: 'https://doi.org/10.1186/s40798-024-00793-7',
  },
  retesting: {
    title: 'Max Climbing: measuring finger strength',
    url: 'https://www.maxclimbing.com/es-de/blogs/knowledge-hub-data-metrics/measuring-finger-strength-properly',
  },
  flashed: {
    title: 'Flashed: skin care for climbers',
    url: 'https://www.flashed.com/explore/article/skin-care-for-climbers-the-ultimate-resource/',
  },
  dailyCrimp: {
    title: 'The Daily Crimp: looking after climbers’ hands',
    url: 'https://thedailycrimp.com/climbers-hands/',
  },
} as const satisfies Record<string, TipSource>;
