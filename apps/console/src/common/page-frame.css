.wordmark {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  font-weight: 600;
}

.narrow-page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 432px;
  margin: 0 auto;
  padding: clamp(24px, 9vh, 96px) 16px 32px;
}

.narrow-page > header {
  display: grid;
  gap: 4px;
  margin: 16px 0 8px;
}

.service-footer {
  margin-top: 8px;
  font-size: 0.875rem;
  text-align: center;
}

.service-footer a {
  display: inline-block;
  padding: 13px 10px;
}
