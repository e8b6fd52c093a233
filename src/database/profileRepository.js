const DEVICE_KEY_BY_ID = '(SELECT device_key FROM device WHERE id = ?)';

/** Converts the columns of table `profile` to a Profile. */
export function parseProfileRow(row) {
  return {
    tiles: JSON.parse(row.tiles_json),
    tileSize: row.tile_size,
    indicatorStyle: row.indicator_style,
    loggingIntervalS: row.logging_interval_s,
  };
}

/** Returns the Statement that stores `profile` for the device with `deviceId`. */
export function buildSaveProfileStatement(deviceId, profile) {
  return [
    `INSERT OR REPLACE INTO profile
       (device_key, tiles_json, tile_size, indicator_style, logging_interval_s)
     VALUES (${DEVICE_KEY_BY_ID}, ?, ?, ?, ?)`,
    [
      deviceId,
      JSON.stringify(profile.tiles),
      profile.tileSize,
      profile.indicatorStyle,
      profile.loggingIntervalS,
    ],
  ];
}

export function createProfileRepository(database) {
  return {
    saveProfile: (deviceId, profile) =>
      database.executeBatch([buildSaveProfileStatement(deviceId, profile)]),
  };
}
