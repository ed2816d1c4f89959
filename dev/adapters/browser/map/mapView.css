.map-view.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
  outline: none;
}

.map-cluster {
  border-radius: 50%;
  background: #0f172a;
  box-shadow: 0 0 0 6px #64748b66;
  color: white;
  font: 700 14px/40px Inter;
  text-align: center;
}

[data-color-scheme='dark'] .map-cluster {
  background: #f8fafc;
  color: #0f172a;
}
