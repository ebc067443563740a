// A zone with daylight saving time and a UTC offset exposes date errors that UTC hides.
module.exports = function setTimeZone() {
  process.env.TZ = 'America/New_York';
};
