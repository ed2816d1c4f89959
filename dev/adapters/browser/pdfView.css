.pdf-view {
  position: absolute;
  inset: 0;
  overflow-y: auto;
}

.pdf-view canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}
