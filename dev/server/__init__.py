"""Development entries of the API: CORS for the preview, sample data and routes for tests."""
