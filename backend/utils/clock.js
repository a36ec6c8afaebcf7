export const systemClock = { now: () => new Date() };

export const later = (moment, ms) => new Date(moment.getTime() + ms);
export const earlier = (moment, ms) => later(moment, -ms);
