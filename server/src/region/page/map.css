html,
body,
#map {
  height: 100%;
  margin: 0;
  background: #e8ecf0;
  font-family: system-ui, sans-serif;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#credit {
  position: fixed;
  z-index: 1000;
  left: 6px;
  bottom: 4px;
  padding: 0 6px;
  border-radius: 6px;
  background: rgba(255, 255, 255, 0.8);
  color: #595a5c;
  font-size: 12px;
  line-height: 18px;
  pointer-events: none;
}

/* A marker is as large as a thumb, with what it shows in its middle. */
.marker {
  display: flex;
  align-items: center;
  justify-content: center;
}

.marker > div {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 26px;
  height: 26px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: var(--color);
  box-shadow: 0 1px 3px rgba(35, 62, 85, 0.3);
  color: #fff;
  font-size: 14px;
  font-weight: 700;
  line-height: 1;
}

.marker:active > div {
  transform: scale(1.15);
}

.marker > .small {
  width: 19px;
  height: 19px;
  font-size: 12px;
  letter-spacing: -0.5px;
}

.marker > .next {
  width: 34px;
  height: 34px;
  border-width: 3px;
  font-size: 19px;
}

.marker > .start {
  border-radius: 8px;
}

.marker > .position {
  width: 14px;
  height: 14px;
  border-width: 3px;
  box-shadow: 0 0 0 11px rgba(26, 115, 232, 0.2);
}

.marker.crowded > div {
  width: 9px;
  height: 9px;
  font-size: 0;
}

.marker.crowded svg {
  display: none;
}

.marker svg {
  width: 16px;
  height: 16px;
  fill: none;
  stroke: currentColor;
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
