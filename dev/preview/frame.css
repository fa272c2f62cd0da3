.frame-page {
  --border: light-dark(#c9d2df, #2a3444);
  --primary: light-dark(#2350b5, #8fb2ff);
  --secondary-text: light-dark(#3d4b5f, #c2cbd9);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  color-scheme: light dark;
  accent-color: var(--primary);
  background: light-dark(#e6ebf2, #080b11);
  font:
    14px/20px Inter-Regular,
    sans-serif;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 40px);
    border: 10px solid light-dark(#16202f, #2a3444);
    border-radius: 32px;
    box-shadow: 0 24px 60px #16202f40;
  }
  aside {
    display: grid;
    gap: 10px;
    width: 270px;
    max-height: 100%;
    overflow-y: auto;
  }
  h1 {
    margin: 0;
    font:
      24px/30px SourceSerif4-SemiBold,
      serif;
  }
  h2 {
    margin: 16px 0 0;
    font:
      14px/20px Inter-SemiBold,
      sans-serif;
  }
  p {
    margin: 0;
    color: var(--secondary-text);
  }
  a,
  summary {
    color: var(--primary);
    cursor: pointer;
  }
  details button {
    margin-top: 10px;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  button,
  select,
  .file-button {
    box-sizing: border-box;
    padding: 8px 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: light-dark(#ffffff, #181f2b);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button,
  .file-button {
    justify-content: center;
    width: 100%;
  }
  .file-button input {
    width: 0;
    height: 0;
    opacity: 0;
  }
  .file-button:has(:focus-visible) {
    outline: auto;
  }

  @media (width < 760px) {
    iframe {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }
    aside {
      display: none;
    }
  }
}
