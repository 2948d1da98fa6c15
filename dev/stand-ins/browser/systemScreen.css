.system-screen {
  --accent: #ffd60a;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  outline: 0;
  background: #000;
  color: #fff;
  color-scheme: dark;
  font:
    17px/1.3 system-ui,
    sans-serif;
  user-select: none;

  &[open] {
    display: flex;
    flex-direction: column;
  }

  h1 {
    margin: 0;
    padding: 56px 16px 16px;
    font: inherit;
    font-weight: 600;
    text-align: center;
  }

  button {
    min-width: 44px;
    min-height: 44px;
    padding: 0 8px;
    border: 0;
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active,
    &:disabled {
      opacity: 0.5;
    }
  }

  .stage {
    position: relative;
    flex: 1;
    background: #111;

    > img,
    > video {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      background: inherit;
      object-fit: contain;
    }
  }

  .tools {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: safe center;
    gap: 10px;
    height: 88px;
    padding: 0 16px;
    overflow-x: auto;
    scrollbar-width: thin;

    button {
      flex: none;
      width: 56px;
      height: 56px;
      padding: 0;
      overflow: hidden;
      background: #333;
      font-size: 12px;
    }

    [aria-pressed='true'] {
      box-shadow:
        0 0 0 2px #000,
        0 0 0 4px var(--accent);
    }

    img {
      display: block;
      width: 100%;
      height: 100%;
      background: #fff;
      object-fit: cover;
    }

    input {
      width: 70%;
      height: 44px;
      accent-color: var(--accent);
    }
  }

  .actions {
    display: grid;
    flex: none;
    grid-template-columns: 1fr auto 1fr;
    place-items: center start;
    min-height: 72px;
    padding: 0 16px 36px;

    .confirm {
      grid-column: 3;
      justify-self: end;
      color: var(--accent);
      font-weight: 600;
    }

    .shutter {
      width: 72px;
      height: 72px;
      padding: 3px;
      border: 4px solid #fff;
      border-radius: 50%;
      background: #fff content-box;
    }
  }
}
