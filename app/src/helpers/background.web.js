// A page runs only while its tab lives, so a browser has no background work to set up.
export const CAN_STAY_REACHABLE = false;

const nothing = async () => {};

export {
  nothing as defineBackgroundWork,
  nothing as openBatterySettings,
  nothing as openMakerSettings,
  nothing as readBatteryLimits,
  nothing as startCatchingUp,
  nothing as startStayingReachable,
  nothing as stopCatchingUp,
  nothing as stopStayingReachable,
};
