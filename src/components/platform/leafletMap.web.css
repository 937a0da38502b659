/* Leaflet's zoom buttons are too small for a thumb, and its links are told by colour alone. */
.leaflet-container .leaflet-control-zoom.leaflet-bar a {
  width: 48px;
  height: 48px;
  line-height: 48px;
}

.leaflet-container .leaflet-control-attribution {
  background: white;
}

.leaflet-container .leaflet-control-attribution a {
  text-decoration: underline;
}
