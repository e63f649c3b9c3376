export interface ReserveSize {
  elephantCount: number;
  /** Calves on milk every 3 hours. */
  calfCount: number;
  staffCount: number;
  itemCount: number;
  fenceCount: number;
  dayCount: number;
  /**
   * Scales the daily number of incidents, tasks, sightings and medical records.
   */
  activity: number;
}

export const RESERVE_SIZES = {
  demo: {
    elephantCount: 42,
    calfCount: 30,
    staffCount: 12,
    itemCount: 16,
    fenceCount: 24,
    dayCount: 90,
    activity: 0.3,
  },
  small: {
    elephantCount: 20,
    calfCount: 10,
    staffCount: 12,
    itemCount: 30,
    fenceCount: 12,
    dayCount: 30,
    activity: 0.4,
  },
  usual: {
    elephantCount: 60,
    calfCount: 30,
    staffCount: 25,
    itemCount: 150,
    fenceCount: 40,
    dayCount: 365,
    activity: 1,
  },
  large: {
    elephantCount: 3000,
    calfCount: 300,
    staffCount: 250,
    itemCount: 1500,
    fenceCount: 400,
    dayCount: 365,
    activity: 10,
  },
} satisfies Record<string, ReserveSize>;
