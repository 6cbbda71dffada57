html,
body,
#app {
  height: 100%;
  margin: 0;
}

html {
  background: #25272d;
}

#app {
  display: flex;
  overflow: hidden;
}

/* The app draws its own focus border around a text field. */
body > :not(#panel) input {
  outline: none;
}

#panel {
  display: none;
}

.share-sheet {
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: #25272d;
  text-align: center;
}

.share-sheet img {
  display: block;
  width: min(320px, 75vw);
  margin-bottom: 12px;
}

@media (min-width: 900px) {
  /* The transform confines the app's fixed-position sheets to the phone. */
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: 24px 0 0 calc(50vw - 410px);
    transform: translateZ(0);
    outline: 1px solid #44474f;
  }

  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 430px;
    width: 390px;
    overflow-y: auto;
    color: #f4f7f8;
    color-scheme: dark;
    font:
      13px/1.5 system-ui,
      sans-serif;
  }

  #panel h2 {
    margin: 20px 0 8px;
    font-size: 15px;
  }

  #panel label {
    display: grid;
    grid-template-columns: 130px 1fr;
    align-items: center;
    margin-bottom: 6px;
  }

  #panel ol {
    max-height: 180px;
    margin: 0;
    padding-left: 28px;
    overflow-y: auto;
  }
}
