/* The page around the app. A notice takes its own room, so that it never covers a control. */
body {
  display: flex;
  flex-direction: column;
  background: #04203d;
}

body > #root {
  height: auto;
  min-height: 0;
}

#notice p {
  margin: 0;
  padding: 8px 16px;
  background: #04203d;
  color: #fff;
  font:
    13px/18px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

#notice button {
  float: right;
  margin-left: 8px;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: #fff;
  color: #04203d;
  font: inherit;
  cursor: pointer;
}

#notice strong {
  display: block;
}

/* On a desktop the app keeps a phone's shape, with notices beside it. */
@media (min-width: 1000px) {
  body {
    align-items: center;
    justify-content: center;
  }

  body > #root {
    flex: 0 1 844px;
    width: 390px;
    margin: 16px;
    overflow: hidden;
    border-radius: 24px;
  }

  #notice {
    position: fixed;
    top: max(16px, 50% - 422px);
    left: calc(50% + 219px);
    width: 260px;
  }

  #notice p {
    padding: 12px 16px;
    border-radius: 12px;
    background: #0b3f75;
    font-size: 15px;
    line-height: 22px;
  }
}

.maplibregl-map .maplibregl-ctrl-bottom-right {
  bottom: var(--bottom-inset);
  color: #333;
  font-size: 10px;
  line-height: 16px;
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: rgb(255 255 255 / 80%);
}

@media (prefers-color-scheme: dark) {
  .maplibregl-ctrl-attrib {
    filter: invert(1);
  }
}
