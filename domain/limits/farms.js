export const FARM_LIMITS = {
  nameLength: 60,
  produceLength: 40,
  producePerFarm: 30,
  farmsPerOwner: 10,
  promotedKm: 300,
};
