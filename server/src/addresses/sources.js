// Every entry of the address book names its source, which a new import replaces.
export const OSM = 'osm';

/** The government publishes its list as one file for each province. */
export const governmentSource = provinceCode => `government:${provinceCode}`;

export const isOfficial = ({ source }) => source !== OSM;
