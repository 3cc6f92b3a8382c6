// The codes in areas.csv have seven digits and Local Government Directory codes at most six, so they cannot collide.
export const RAJSAMAND_DISTRICT_ID = 'district-9100000';
export const RAJSAMAND_BLOCK_ID = 'block-9101000';
export const MOHI_GP_ID = 'gp-9101001';

export const MOHI_COORDINATES = { lat: 25.05, lng: 73.94 };
