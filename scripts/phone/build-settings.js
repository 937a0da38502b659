/** The environment variables that are compiled into a phone bundle. */
module.exports = ['RENOVASI_SERVER_URL', 'RENOVASI_MAPS_KEY'];
